<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z" />
    <path
        android:pathData="M24 14c-2.3 3.3-7.5 8-7.5 12.5a7.5 7.5 0 0 0 15 0c0-4.5-5.2-9.2-7.5-12.5Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
