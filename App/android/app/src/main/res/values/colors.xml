<resources>
    <color name="icon_background">#1F63DB</color>
    <color name="page_background">#F2F2F6</color>
</resources>
