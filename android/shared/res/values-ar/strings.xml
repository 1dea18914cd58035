<resources>
    <string name="blood_calls">نداءات الدم</string>
    <string name="my_tickets">تذاكري</string>
    <string name="events">الفعاليات</string>
    <string name="check_in">تسجيل الحضور</string>
    <string name="next_event">الفعالية القادمة</string>
    <string name="event_widget_description">يعرض الوقت المتبقي حتى فعاليتك القادمة.</string>
    <string name="blood_widget_description">يعرض أحدث نداء يناسب فصيلة دمك.</string>
    <string name="open_phone_app">افتح Damla على هاتفك</string>
</resources>
