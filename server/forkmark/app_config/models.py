from sqlmodel import CheckConstraint, Field

from forkmark.tables import Table

APP_CONFIG_ID = 1


class AppConfig(Table, table=True):
    __tablename__ = "app_config"
    __table_args__ = (CheckConstraint(f"id = {APP_CONFIG_ID}", name="single_row"),)

    id: int = Field(default=APP_CONFIG_ID, primary_key=True)
    min_supported_version: str = "0.0.0"
