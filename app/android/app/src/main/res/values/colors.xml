<resources>
    <color name="ink">#212121</color>
    <color name="action">#0F6DB6</color>
</resources>
