<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z" />
    <path
        android:pathData="M15 17h18v16H15Z M15 22h18 M20 14v4 M28 14v4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
