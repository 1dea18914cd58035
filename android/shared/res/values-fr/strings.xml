<resources>
    <string name="blood_calls">Appels au don</string>
    <string name="my_tickets">Mes billets</string>
    <string name="events">Événements</string>
    <string name="check_in">Valider ma présence</string>
    <string name="next_event">Prochain événement</string>
    <string name="event_widget_description">Affiche le compte à rebours de votre prochain événement.</string>
    <string name="blood_widget_description">Affiche le dernier appel compatible avec votre groupe sanguin.</string>
    <string name="open_phone_app">Ouvrez Damla sur votre téléphone</string>
</resources>
