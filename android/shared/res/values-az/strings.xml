<resources>
    <string name="blood_calls">Qan çağırışları</string>
    <string name="my_tickets">Biletlərim</string>
    <string name="events">Tədbirlər</string>
    <string name="check_in">İştirakı qeyd et</string>
    <string name="next_event">Növbəti tədbir</string>
    <string name="event_widget_description">Növbəti tədbirinizə qalan vaxtı göstərir.</string>
    <string name="blood_widget_description">Qan qrupunuza uyğun ən son çağırışı göstərir.</string>
    <string name="open_phone_app">Telefonunuzda Damla-nı açın</string>
</resources>
