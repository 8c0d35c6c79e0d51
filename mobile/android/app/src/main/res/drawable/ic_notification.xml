<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M11 8a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2" android:strokeLineCap="round"
        android:strokeLineJoin="round" android:pathData="M3 3V21H21" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="1.5" android:strokeLineCap="round"
        android:strokeLineJoin="round" android:pathData="M13 18L6 14L9.5 12" />
</vector>
