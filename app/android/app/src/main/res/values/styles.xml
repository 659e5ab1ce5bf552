<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The text cursor, and the date and time dialogs. -->
        <item name="colorAccent">@color/action</item>
    </style>

    <style name="BootTheme" parent="Theme.BootSplash">
        <item name="bootSplashBackground">@color/ink</item>
        <item name="bootSplashLogo">@drawable/launch_logo</item>
        <item name="darkContentBarsStyle">false</item>
        <item name="postBootSplashTheme">@style/AppTheme</item>
    </style>
</resources>
