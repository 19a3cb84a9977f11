<?xml version="1.0" encoding="utf-8"?>
<!-- assets/mark.svg, scaled into the 66 dp circle that every launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.625"
        android:scaleY="0.625"
        android:translateX="24"
        android:translateY="24">
        <path
            android:pathData="M74,18H36a15,15 0,0 0,0 30h24a15,15 0,0 1,0 30H22"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="9" />
        <path
            android:fillColor="#C7D2FE"
            android:pathData="M66.5,26.5h6a3.5,3.5 0,0 1,3.5 3.5v6a3.5,3.5 0,0 1,-3.5 3.5h-6a3.5,3.5 0,0 1,-3.5 -3.5v-6a3.5,3.5 0,0 1,3.5 -3.5z" />
        <path
            android:fillColor="#C7D2FE"
            android:pathData="M23.5,56.5h6a3.5,3.5 0,0 1,3.5 3.5v6a3.5,3.5 0,0 1,-3.5 3.5h-6a3.5,3.5 0,0 1,-3.5 -3.5v-6a3.5,3.5 0,0 1,3.5 -3.5z" />
    </group>
</vector>
