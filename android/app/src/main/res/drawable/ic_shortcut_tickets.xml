<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z" />
    <path
        android:pathData="M14 17h20v4a3 3 0 0 0 0 6v4H14v-4a3 3 0 0 0 0-6Z M27 21v6"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
