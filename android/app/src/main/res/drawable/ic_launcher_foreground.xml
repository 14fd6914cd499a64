<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The scale leaves a margin inside the launcher's 72 dp mask. -->
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.8"
        android:scaleY="0.8">
        <path
            android:fillColor="#FFF6E8"
            android:pathData="M53,25 Q50,52 31,68 H53 Z" />
        <path
            android:fillColor="#F2B544"
            android:pathData="M57,34 Q76,50 75,68 H57 Q61,51 57,34 Z" />
        <path
            android:pathData="M33,77 q7,-5 14,0 t14,0 t14,0"
            android:strokeColor="#8CCBBA"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
