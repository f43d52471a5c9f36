<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="56" android:scaleX="2.5" android:scaleY="2.5">
        <path android:pathData="M54,73 L38.5,57.5 a10.5,10.5 0 0 1 15.5,-14 a10.5,10.5 0 0 1 15.5,14 z" android:fillColor="#FFFFFF" />
    </group>
</vector>
