<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFCC00" android:pathData="M24 54a30 30 0 1 0 60 0a30 30 0 1 0 -60 0z" />
    <path android:strokeColor="#000000" android:strokeWidth="2.2" android:strokeLineCap="round"
        android:pathData="M34 31Q54 54 34 77M74 31Q54 54 74 77M36 42L44 38M39 50L48 49M39 58L48 59M36 66L44 70M72 42L64 38M69 50L60 49M69 58L60 59M72 66L64 70" />
</vector>
