<resources>
    <color name="background">#050505</color>
    <color name="accent">#C91D24</color>
    <color name="gold">#F1BE4C</color>
</resources>
