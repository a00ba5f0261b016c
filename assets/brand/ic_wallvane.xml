<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="58" android:viewportHeight="58">
  <group android:translateX="-25" android:translateY="-24">
    <path android:fillColor="#FFFFFFFF" android:pathData="M79 47L65 39.5L67.5 45.2H45L39 39.5H29.5L34.5 47L29.5 54.5H39L45 48.8H67.5L65 54.5Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M52.2 35H55.8V70H52.2Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M54 26.5L58 33.5L54 38L50 33.5Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M49.5 47a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M54 62L63 72.5L66 70L74 79H34L41.5 70.5L44.5 73Z" />
  </group>
</vector>
