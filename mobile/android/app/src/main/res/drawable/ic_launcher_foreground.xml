<!-- Generated from assets/icon.svg by dev/release/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M34.9 48.6C36 57 38.2 71 43.6 71C49 71 50.5 58 54 50"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.8" />
    <path
        android:pathData="M54 50C57.5 58 59 71 64.4 71C70.2 71 72.3 54 73.5 42"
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
