<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="32"
    android:viewportHeight="32">
    <group android:translateX="0" android:translateY="-0.25">
        <path
            android:pathData="M4,27a12,12 0,0 1,24 0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M12.5,7a3.5,3.5 0,1 0,7 0a3.5,3.5 0,1 0,-7 0" />
    </group>
</vector>
