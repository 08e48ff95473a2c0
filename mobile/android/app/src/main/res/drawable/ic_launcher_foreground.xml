<!-- Generated from assets/icon.svg by dev/release/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M35.9 48.4L42.6 68.2Q43.7 71.4 45.2 68.4L54 50L62.8 68.4Q64.3 71.4 65.3 68.2L73.5 42"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.8" />
    <path
        android:pathData="M30.2 44a4.1 4.1 0 1 0 8.2 0a4.1 4.1 0 1 0 -8.2 0Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.4" />
    <path
        android:pathData="M54 50h0.01"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M73.5 42h0.01"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="12.4" />
</vector>
