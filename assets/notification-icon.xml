<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of mark.svg as an Android vector drawable. The status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="72"
  android:viewportHeight="72">
  <group android:translateX="-14" android:translateY="-17">
    <path android:pathData="M28,50 a22,22 0 0 1 44,0 z" android:fillColor="#FFFFFF" />
    <path
      android:pathData="M21,61 h58 M33,74 h34"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeWidth="7" />
  </group>
</vector>
