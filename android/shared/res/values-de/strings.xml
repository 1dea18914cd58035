<resources>
    <string name="blood_calls">Blutaufrufe</string>
    <string name="my_tickets">Meine Tickets</string>
    <string name="events">Events</string>
    <string name="check_in">Einchecken</string>
    <string name="next_event">Nächstes Event</string>
    <string name="event_widget_description">Zählt die Zeit bis zu deinem nächsten Event herunter.</string>
    <string name="blood_widget_description">Zeigt den neuesten Aufruf, der zu deiner Blutgruppe passt.</string>
    <string name="open_phone_app">Öffne Damla auf deinem Handy</string>
</resources>
