<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="ar" />
    <locale android:name="az" />
    <locale android:name="de" />
    <locale android:name="en" />
    <locale android:name="es" />
    <locale android:name="fa" />
    <locale android:name="fr" />
    <locale android:name="ha" />
    <locale android:name="hu" />
    <locale android:name="ru" />
    <locale android:name="tr" />
</locale-config>
