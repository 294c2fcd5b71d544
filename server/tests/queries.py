def count_events(database):
    return database.exec_driver_sql("SELECT count(*) FROM usage_events").scalar_one()
