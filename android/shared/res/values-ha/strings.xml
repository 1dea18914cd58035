<resources>
    <string name="blood_calls">Kiran jini</string>
    <string name="my_tickets">Tikitocina</string>
    <string name="events">Taruka</string>
    <string name="check_in">Tabbatar da halarta</string>
    <string name="next_event">Taro na gaba</string>
    <string name="event_widget_description">Yana ƙirga lokaci zuwa taronku na gaba.</string>
    <string name="blood_widget_description">Yana nuna sabon kiran da ya dace da rukunin jininku.</string>
    <string name="open_phone_app">Buɗe Damla a wayarku</string>
</resources>
