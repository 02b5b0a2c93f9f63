<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="46"
    android:viewportHeight="46">
    <group android:translateX="-2" android:translateY="-2">
        <path
            android:pathData="M12,41 V8 H25 A9.5,9.5 0 0 1 25,27 H22 L30,35"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M33.5,41 A4,4 0 1 1 41.5,41 A4,4 0 1 1 33.5,41 Z" />
    </group>
</vector>
