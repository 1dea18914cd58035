<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/brand" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0-44 0Z" />
    <path
        android:pathData="M15 20v-5h5 M28 15h5v5 M33 28v5h-5 M20 33h-5v-5 M19 24h10"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
