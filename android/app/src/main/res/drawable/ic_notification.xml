<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z" />
</vector>
