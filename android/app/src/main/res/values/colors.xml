<resources>
    <color name="brand">#1976D2</color>
    <color name="brand_dark">#1565C0</color>
    <color name="brand_light">#42A5F5</color>
    <color name="page">#F5F5F5</color>
</resources>
