<!-- Android 12 draws a splash icon at 288dp and masks it to the central 192dp. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group android:translateX="36" android:translateY="36">
        <path
            android:fillColor="@color/brand"
            android:pathData="M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z" />
    </group>
</vector>
