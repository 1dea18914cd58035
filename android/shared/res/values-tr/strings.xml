<resources>
    <string name="blood_calls">Kan çağrıları</string>
    <string name="my_tickets">Biletlerim</string>
    <string name="events">Etkinlikler</string>
    <string name="check_in">Etkinliğe giriş</string>
    <string name="next_event">Sıradaki etkinlik</string>
    <string name="event_widget_description">Sıradaki etkinliğine kalan süreyi gösterir.</string>
    <string name="blood_widget_description">Kan grubuna uyan en yeni çağrıyı gösterir.</string>
    <string name="open_phone_app">Telefonunda Damla’yı aç</string>
</resources>
