<!-- The heart is a cut-out, so this drawable is also the monochrome icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="24" android:translateY="22.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M24 3C19 10 8 20 8 30a16 16 0 0 0 32 0C40 20 29 10 24 3Z M24 38c-5-3.6-8-6.3-8-9.7a4.3 4.3 0 0 1 8-2.2 4.3 4.3 0 0 1 8 2.2c0 3.4-3 6.1-8 9.7Z" />
    </group>
</vector>
