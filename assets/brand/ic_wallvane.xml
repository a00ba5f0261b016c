<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp"
  android:viewportWidth="58" android:viewportHeight="58">
  <group android:translateX="-25" android:translateY="-25">
    <path android:fillColor="#FFFFFFFF" android:pathData="M52.7 55V50Q46.5 49 45 43Q42 42.5 40.5 46.5Q38 41.5 42 38.5Q39 37.5 36.5 40Q37 31.5 44.5 31.5Q50.5 32 51.5 40Q55 41.5 56.5 38L57.5 33.5Q55 31 57.3 30Q57.8 27.3 60 28.8Q62.3 27.3 62.8 30Q64.8 30.8 63.5 33L67 34.8L63.7 35.8Q65.3 38.8 63.2 39.2Q65.5 48 55.3 50V55Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M77 56L66 50.5L68 54.5H43.5L39.5 51H31L35 56L31 61H39.5L43.5 57.5H68L66 61.5Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M52.7 54H55.3V70H52.7Z" />
    <path android:fillColor="#FFFFFFFF" android:pathData="M54 64.5L62 73.5L65 71.5L72 80H36L42.5 72L45.5 74Z" />
  </group>
</vector>
