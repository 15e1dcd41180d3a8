<resources>
    <color name="page_background">#000000</color>
</resources>
