from mudarraj.core.models import Base


def read_all_rows(context):
    """Return the text of every row in the database."""
    return context.database.read(
        lambda session: {
            f"{table.name} {tuple(row)}"
            for table in Base.metadata.tables.values()
            for row in session.execute(table.select())
        }
    )
