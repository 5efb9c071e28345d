<manifest xmlns:android="http://schemas.android.com/apk/res/android">

  <application>
    <activity android:name=".MainActivity" android:exported="true">
      <!-- App Links verify against the release certificate, so debug builds omit them. -->
      <intent-filter android:autoVerify="true">
        <action android:name="android.intent.action.VIEW" />
        <category android:name="android.intent.category.DEFAULT" />
        <category android:name="android.intent.category.BROWSABLE" />
        <data android:scheme="https" />
        <data android:host="${serverHost}" />
        <data android:pathPrefix="/r/" />
        <data android:pathPrefix="/d/" />
      </intent-filter>
    </activity>
  </application>
</manifest>
