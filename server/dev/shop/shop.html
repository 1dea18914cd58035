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
    <link rel="stylesheet" href="/dev/shop/shop.css" />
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
