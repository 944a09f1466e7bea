<resources>
    <color name="accent">#6fd0cb</color>
    <color name="background">#0e1416</color>
</resources>
