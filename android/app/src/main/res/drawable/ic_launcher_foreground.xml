<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="29" android:translateY="29">
        <path
            android:pathData="M12,41 V8 H25 A9.5,9.5 0 0 1 25,27 H22 L30,35"
            android:strokeColor="#B9F250"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33.5,41 A4,4 0 1 1 41.5,41 A4,4 0 1 1 33.5,41 Z" />
    </group>
</vector>
