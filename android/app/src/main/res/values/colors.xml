<!-- The same values as src/theme/colors.ts. -->
<resources>
    <color name="brand">#0b5c5f</color>
    <color name="accent">@color/brand</color>
    <color name="background">#f4f6f7</color>
</resources>
