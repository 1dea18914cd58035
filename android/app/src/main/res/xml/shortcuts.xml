<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <!-- The assistant sets feature to the ID of the shortcut whose label was spoken. -->
        <intent android:action="android.intent.action.VIEW">
            <url-template android:value="damla://open/shortcut/{feature}" />
            <parameter android:name="feature" android:key="feature" android:required="true" />
        </intent>
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="org.damla.app.MainActivity"
            android:targetPackage="org.damla.app" />
    </capability>

    <shortcut
        android:icon="@drawable/ic_shortcut_blood"
        android:shortcutId="blood"
        android:shortcutShortLabel="@string/blood_calls">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="damla://open/shortcut/blood"
            android:targetClass="org.damla.app.MainActivity"
            android:targetPackage="org.damla.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/blood_calls" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_tickets"
        android:shortcutId="tickets"
        android:shortcutShortLabel="@string/my_tickets">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="damla://open/shortcut/tickets"
            android:targetClass="org.damla.app.MainActivity"
            android:targetPackage="org.damla.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/my_tickets" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_events"
        android:shortcutId="events"
        android:shortcutShortLabel="@string/events">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="damla://open/shortcut/events"
            android:targetClass="org.damla.app.MainActivity"
            android:targetPackage="org.damla.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/events" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_checkin"
        android:shortcutId="checkin"
        android:shortcutShortLabel="@string/check_in">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="damla://open/shortcut/checkin"
            android:targetClass="org.damla.app.MainActivity"
            android:targetPackage="org.damla.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/check_in" />
        </capability-binding>
    </shortcut>
</shortcuts>
