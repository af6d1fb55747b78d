<!-- Mirrors src/shared/theme/palettes.ts. -->
<resources>
    <color name="page">#F6ECDC</color>
    <color name="action">#993F1C</color>
    <color name="ic_launcher_background">#F6ECDC</color>
</resources>
