{% macro report_button(label, order_id, status, commission) %}
<form method="post">
  <input type="hidden" name="clickId" value="{{ click.click_id }}" />
  <input type="hidden" name="orderId" value="{{ order_id }}" />
  <input type="hidden" name="status" value="{{ status }}" />
  <input type="hidden" name="commission" value="{{ commission }}" />
  <input type="hidden" name="currency" value="{{ click.currency }}" />
  <button>{{ label }}</button>
</form>
{% endmacro %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ click.brand.name }} sample shop</title>
    <style>
      body { max-width: 36rem; margin: auto; padding: 1.25rem; font: 1rem/1.5 system-ui, sans-serif; color: #1c1917; background: #faf7f2; }
      h1, h2 { font-family: Georgia, serif; margin-bottom: 0.5rem; }
      p, small { color: #57534e; }
      ul { display: grid; gap: 0.75rem; padding: 0; }
      li { display: flex; flex-wrap: wrap; align-items: center; gap: 0.5rem; padding: 1rem; background: white; border: 1px solid #e7e0d5; border-radius: 0.5rem; }
      li div { display: grid; flex: 1 1 12rem; }
      button { min-height: 2.75rem; padding: 0 1rem; font: inherit; color: white; background: #1c1917; border: 0; border-radius: 0.375rem; cursor: pointer; }
    </style>
  </head>
  <body>
    <h1>{{ click.brand.name }}</h1>
    <p>A sample shop: nothing is charged. Each button reports to Damla, and the donation in the app follows.</p>
    {% if orders %}
    <h2>Your orders</h2>
    <ul>
      {% for order in orders %}
      <li>
        <div>
          <strong>Order {{ order.order_id }}</strong>
          <small>Donation: {{ order.amount }} {{ order.currency }}, {{ order.status | replace('_', ' ') }}</small>
        </div>
        {% if order.status != 'rejected' %}
        {{ report_button('Return half', order.order_id, 'sold', (order.commission / 2) | round(2)) }}
        {{ report_button('Return all', order.order_id, 'returned', 0) }}
        {% endif %}
      </li>
      {% endfor %}
    </ul>
    {% endif %}
    <h2>Products</h2>
    <ul>
      {% for product, commission in offers %}
      <li>
        <div>
          <strong>{{ product.name }}</strong>
          <small>{{ product.price }} {{ click.currency }}</small>
        </div>
        {{ report_button('Buy', new_order_id, 'sold', commission) }}
      </li>
      {% endfor %}
    </ul>
  </body>
</html>
