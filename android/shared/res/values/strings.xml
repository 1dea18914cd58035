<resources>
    <string name="app_name" translatable="false">Damla</string>
    <string name="blood_calls">Blood calls</string>
    <string name="my_tickets">My tickets</string>
    <string name="events">Events</string>
    <string name="check_in">Check in</string>
    <string name="next_event">Next event</string>
    <string name="event_widget_description">Counts down to your next event.</string>
    <string name="blood_widget_description">Shows the latest call that matches your blood type.</string>
    <string name="open_phone_app">Open Damla on your phone</string>
</resources>
