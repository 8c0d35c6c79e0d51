<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFCC00" android:pathData="M49 45a15 15 0 1 0 30 0a15 15 0 1 0 -30 0z" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="4" android:strokeLineCap="round"
        android:strokeLineJoin="round" android:pathData="M31 32V75H77" />
    <path android:strokeColor="#FFCC00" android:strokeWidth="2.5" android:strokeLineCap="round"
        android:strokeLineJoin="round" android:pathData="M56 69L37 59L47 53.5" />
    <path android:strokeColor="#000000" android:strokeWidth="1.6" android:strokeLineCap="round"
        android:strokeLineJoin="round" android:pathData="M55 33C69 34 70 41 64 45S59 56 73 57" />
</vector>
