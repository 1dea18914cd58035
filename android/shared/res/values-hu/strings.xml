<resources>
    <string name="blood_calls">Vérkérések</string>
    <string name="my_tickets">Jegyeim</string>
    <string name="events">Események</string>
    <string name="check_in">Becsekkolás</string>
    <string name="next_event">Következő esemény</string>
    <string name="event_widget_description">Visszaszámol a következő eseményedig.</string>
    <string name="blood_widget_description">A vércsoportodhoz illő legújabb vérkérést mutatja.</string>
    <string name="open_phone_app">Nyisd meg a Damlát a telefonodon</string>
</resources>
