<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:focusableInTouchMode="true">

    <!-- The rotary input scrolls the focused view. -->
    <requestFocus />

    <FrameLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:paddingHorizontal="16dp"
        android:paddingVertical="36dp">

        <TextView
            android:id="@+id/initial_message"
            style="@style/CardText"
            android:layout_gravity="center"
            android:text="@string/open_phone_app"
            android:textAlignment="center"
            android:textSize="15sp" />

        <LinearLayout
            android:id="@+id/cards"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical"
            android:visibility="gone">

            <include android:id="@+id/event_card" layout="@layout/card" />
            <include android:id="@+id/blood_card" layout="@layout/card" />
        </LinearLayout>
    </FrameLayout>
</ScrollView>
