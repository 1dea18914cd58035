<resources>
    <string name="blood_calls">فراخوان‌های خون</string>
    <string name="my_tickets">بلیت‌های من</string>
    <string name="events">رویدادها</string>
    <string name="check_in">ثبت حضور</string>
    <string name="next_event">رویداد بعدی</string>
    <string name="event_widget_description">شمارش معکوس تا رویداد بعدی شما.</string>
    <string name="blood_widget_description">آخرین فراخوان سازگار با گروه خونی شما را نشان می‌دهد.</string>
    <string name="open_phone_app">داملا را روی گوشی باز کنید</string>
</resources>
