<resources>
    <string name="blood_calls">Запросы крови</string>
    <string name="my_tickets">Мои билеты</string>
    <string name="events">События</string>
    <string name="check_in">Отметиться</string>
    <string name="next_event">Ближайшее событие</string>
    <string name="event_widget_description">Отсчитывает время до ближайшего события.</string>
    <string name="blood_widget_description">Показывает последний запрос, подходящий вашей группе крови.</string>
    <string name="open_phone_app">Откройте Damla на телефоне</string>
</resources>
