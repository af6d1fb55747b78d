<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Unlisted files are excluded, including the session token, whose key never
  leaves the device. RKStorage is AsyncStorage's database.
-->
<data-extraction-rules>
    <!-- Omits media: Android skips the whole backup of an app whose data exceeds 25 MB. -->
    <cloud-backup>
        <include domain="database" path="sunsill.db" />
        <include domain="database" path="RKStorage" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="sunsill.db" />
        <include domain="database" path="RKStorage" />
        <include domain="file" path="media" />
    </device-transfer>
</data-extraction-rules>
