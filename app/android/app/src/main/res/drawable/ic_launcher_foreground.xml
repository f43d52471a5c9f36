<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.68" android:scaleY="0.68">
        <path android:pathData="M18,54 a36,36 0 0 1 36,-36" android:strokeColor="#2E2E2E" android:strokeWidth="9" />
        <path android:pathData="M54,18 a36,36 0 1 1 -36,36" android:strokeColor="#FFC107" android:strokeWidth="9" android:strokeLineCap="round" />
        <path android:pathData="M54,73 L38.5,57.5 a10.5,10.5 0 0 1 15.5,-14 a10.5,10.5 0 0 1 15.5,14 z" android:fillColor="#FFFFFF" />
    </group>
</vector>
