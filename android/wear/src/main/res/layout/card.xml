<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_marginBottom="6dp"
    android:background="@drawable/card_background"
    android:orientation="vertical"
    android:padding="12dp"
    android:screenReaderFocusable="true">

    <TextView android:id="@+id/caption" style="@style/CardText" />
    <TextView android:id="@+id/headline" style="@style/CardText.Headline" />
    <Chronometer android:id="@+id/countdown" style="@style/CardText.Headline" android:countDown="true" />
    <TextView android:id="@+id/title" style="@style/CardText" android:textSize="15sp" android:textStyle="bold" />
    <TextView android:id="@+id/detail" style="@style/CardText" />
</LinearLayout>
