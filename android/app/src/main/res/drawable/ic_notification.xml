<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only the alpha channel, so the tick is a hole in the drop. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="27"
    android:viewportHeight="27">
    <group android:translateX="-4.5" android:translateY="-4.25">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M18,6c4.6,5.6 8.5,10 8.5,15a8.5,8.5 0 0 1 -17,0c0,-5 3.9,-9.4 8.5,-15zM14.85,20.35L16.94,22.44L21.29,17.41A1.2,1.2 0 0 1 23.11,18.99L17.91,24.99A1.2,1.2 0 0 1 16.15,25.05L13.15,22.05A1.2,1.2 0 0 1 14.85,20.35z" />
    </group>
</vector>
