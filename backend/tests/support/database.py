from sqlalchemy import func, select


def count_rows(database, table):
    return database.scalar(select(func.count()).select_from(table))
