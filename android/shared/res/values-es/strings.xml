<resources>
    <string name="blood_calls">Peticiones de sangre</string>
    <string name="my_tickets">Mis entradas</string>
    <string name="events">Eventos</string>
    <string name="check_in">Registrar asistencia</string>
    <string name="next_event">Próximo evento</string>
    <string name="event_widget_description">Muestra la cuenta atrás para tu próximo evento.</string>
    <string name="blood_widget_description">Muestra la última petición compatible con tu grupo sanguíneo.</string>
    <string name="open_phone_app">Abre Damla en tu teléfono</string>
</resources>
