<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="22" android:translateY="20.5">
        <path
            android:pathData="M4,27a12,12 0,0 1,24 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#E2703F"
            android:pathData="M12.5,7a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0" />
    </group>
</vector>
