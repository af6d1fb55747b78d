<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Matches cloud-backup in data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="sunsill.db" />
    <include domain="database" path="RKStorage" />
</full-backup-content>
