<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only to reach Metro. A release build cannot use the network. -->
    <uses-permission android:name="android.permission.INTERNET" />
</manifest>
