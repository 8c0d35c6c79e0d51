<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <path android:strokeColor="#FFFFFF" android:strokeWidth="2"
        android:pathData="M2 12a10 10 0 1 0 20 0a10 10 0 1 0 -20 0zM5.5 4.5Q12 12 5.5 19.5M18.5 4.5Q12 12 18.5 19.5" />
</vector>
